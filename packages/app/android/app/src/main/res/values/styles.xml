<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/window_background</item>
        <!-- Our fields draw their own frames, and the stock underline can crash a list of inputs. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- The app has a dark theme of its own, which some makers' forced dark mode would invert. -->
        <item name="android:forceDarkAllowed">false</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/window_background</item>
        <item name="bootSplashLogo">@drawable/launch_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>

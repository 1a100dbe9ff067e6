<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#1f7a3f</color>
    <color name="window_background">#ffffff</color>
</resources>

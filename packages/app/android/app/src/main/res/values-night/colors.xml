<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="window_background">#16171a</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="navigation_background">#0B6AA0</color>
    <color name="primary">#0B6AA0</color>
</resources>

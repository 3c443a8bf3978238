<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#6FC3F2</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Continues the launch screen until React Native draws its first frame. -->
        <item name="android:windowBackground">@color/navigation_background</item>
        <!-- Colours the caret, the selection handles and the date and time dialogs. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/navigation_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>

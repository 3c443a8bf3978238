<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Keeps the mark inside the 66 dp circle that every launcher mask shows. -->
    <group
        android:scaleX="0.84"
        android:scaleY="0.84"
        android:translateX="27.1"
        android:translateY="25.4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M11,38C17,22 29,9 47,6C42.5,16 43,28 51,38.5C46,39.5 42.5,37 37.5,35.5C28,32.7 22,41.5 11,38Z" />
        <path
            android:pathData="M5,44C19,52 25,40.5 35,42.5S48,49 59,44"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.2" />
        <path
            android:fillColor="#FFB347"
            android:pathData="M11.75,56.2a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0ZM20.75,54.6a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0ZM29.75,52a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0ZM38.75,54.2a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0ZM47.75,56a2.3,2.3 0 1,0 4.6,0a2.3,2.3 0 1,0 -4.6,0Z" />
    </group>
</vector>

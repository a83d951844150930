<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.56" android:scaleY="0.56" android:translateX="27.12" android:translateY="27.12">
        <path android:fillColor="#C92A26" android:pathData="M78 6c6 8 10 12 10 18a10 10 0 0 1-20 0c0-6 4-10 10-18z" />
        <path android:fillColor="#FFD9A0" android:pathData="M78 19c2.6 3.4 4.2 5.2 4.2 7.6a4.2 4.2 0 0 1-8.4 0c0-2.4 1.6-4.2 4.2-7.6z" />
        <path
            android:strokeColor="#62D0F5"
            android:strokeWidth="3.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M20 50c0-7 10-11 22-11 9 0 14 4 22 4 5 0 9-1 12-3h7c-4 15-19 25-39 25-15 0-24-6-24-15zM21 46c-5-9-15-6-13 2 1 5 7 8 14 8M36 47h12M30 74h30M45 74v14M33 88h24" />
    </group>
</vector>

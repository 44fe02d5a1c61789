<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/assets/icon.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M23.5 14 h25 q4 0 4 4 v40 l-5.5 -4 l-5.5 4 l-5.5 -4 l-5.5 4 l-5.5 -4 l-5.5 4 v-40 q0 -4 4 -4 z M26.3 19.5 h8.4 q1.3 0 1.3 1.3 q0 1.3 -1.3 1.3 h-8.4 q-1.3 0 -1.3 -1.3 q0 -1.3 1.3 -1.3 z M26.6 39 h2.4 q1.6 0 1.6 1.6 v5.8 q0 1.6 -1.6 1.6 h-2.4 q-1.6 0 -1.6 -1.6 v-5.8 q0 -1.6 1.6 -1.6 z M34.8 32.5 h2.4 q1.6 0 1.6 1.6 v12.3 q0 1.6 -1.6 1.6 h-2.4 q-1.6 0 -1.6 -1.6 v-12.3 q0 -1.6 1.6 -1.6 z M43 26 h2.4 q1.6 0 1.6 1.6 v18.8 q0 1.6 -1.6 1.6 h-2.4 q-1.6 0 -1.6 -1.6 v-18.8 q0 -1.6 1.6 -1.6 z" />
    </group>
</vector>

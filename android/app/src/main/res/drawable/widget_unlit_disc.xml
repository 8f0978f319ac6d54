<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillAlpha="0.08"
        android:fillColor="@color/accent"
        android:pathData="M19,50 A31,31 0 0 0 81,50 A31,31 0 0 0 19,50 Z"
        android:strokeWidth="1"
        android:strokeAlpha="0.7"
        android:strokeColor="@color/accent" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M6,4.5 H10 V19.5 H6 Z M14,4.5 H18 V19.5 H14 Z"
        android:strokeWidth="2"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>

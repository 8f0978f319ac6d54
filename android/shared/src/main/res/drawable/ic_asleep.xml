<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,3 A9,9 0 1 0 21,12 A6.4,6.4 0 0 1 12,3 Z"
        android:strokeWidth="2"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>

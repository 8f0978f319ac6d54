<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageView
        android:id="@+id/base_light"
        style="@style/WidgetGlow"
        android:contentDescription="@string/light_on" />

    <FrameLayout
        android:id="@+id/beat_container"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="noHideDescendants" />
</FrameLayout>

<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:padding="8dp">

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:layout_marginRight="20dp"
        android:layout_marginBottom="20dp">

        <include layout="@layout/widget_light" />
    </FrameLayout>

    <ImageButton
        android:id="@+id/power_button"
        style="@style/WidgetPowerButton"
        android:layout_gravity="bottom|right" />
</FrameLayout>

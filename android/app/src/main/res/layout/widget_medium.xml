<!-- The buttons have their own row, because four cells can be as narrow as 250 dp. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="8dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1">

            <include layout="@layout/widget_light" />
        </FrameLayout>

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1.3"
            android:orientation="vertical">

            <TextView
                android:id="@+id/sound_name"
                style="@style/WidgetText"
                android:text="@string/widget_preview_sound_name"
                android:textSize="18sp" />

            <TextView
                android:id="@+id/playback_status"
                style="@style/WidgetText"
                android:fontFamily="sans-serif"
                android:text="@string/status_playing"
                android:textColor="@color/text_muted" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="48dp"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/power_button"
            style="@style/WidgetPowerButton" />

        <ImageButton
            android:id="@+id/next_sound_button"
            style="@style/WidgetIconButton"
            android:layout_marginLeft="8dp"
            android:contentDescription="@string/next_sound"
            android:src="@drawable/ic_next_sound" />

        <Button
            android:id="@+id/sleep_button"
            style="@style/WidgetText"
            android:layout_width="0dp"
            android:layout_height="48dp"
            android:layout_marginLeft="8dp"
            android:layout_weight="1"
            android:background="@drawable/widget_button"
            android:drawableLeft="@drawable/ic_asleep"
            android:paddingLeft="16dp"
            android:paddingRight="16dp"
            android:stateListAnimator="@null"
            android:text="@string/asleep"
            android:textAllCaps="false" />
    </LinearLayout>
</LinearLayout>

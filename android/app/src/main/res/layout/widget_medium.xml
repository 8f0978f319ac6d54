<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:padding="6dp">

    <FrameLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1">

        <include layout="@layout/widget_light" />
    </FrameLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginLeft="4dp"
        android:layout_marginRight="8dp"
        android:orientation="vertical">

        <!-- The weight makes large text shrink this block rather than displace the buttons. -->
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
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

        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="48dp"
            android:layout_marginTop="6dp"
            android:baselineAligned="false"
            android:orientation="horizontal">

            <ImageButton
                android:id="@+id/power_button"
                style="@style/WidgetPowerButton" />

            <ImageButton
                android:id="@+id/next_sound_button"
                style="@style/WidgetIconButton"
                android:layout_marginLeft="6dp"
                android:contentDescription="@string/next_sound"
                android:src="@drawable/ic_next_sound" />

            <Button
                android:id="@+id/sleep_button"
                style="@style/WidgetText"
                android:layout_width="wrap_content"
                android:layout_height="48dp"
                android:layout_marginLeft="6dp"
                android:background="@drawable/widget_button"
                android:drawableLeft="@drawable/ic_asleep"
                android:drawablePadding="4dp"
                android:minWidth="98dp"
                android:paddingLeft="10dp"
                android:paddingRight="12dp"
                android:stateListAnimator="@null"
                android:text="@string/asleep"
                android:textAllCaps="false" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>

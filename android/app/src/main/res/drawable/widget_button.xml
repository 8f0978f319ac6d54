<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/outline">
    <item android:id="@android:id/mask">
        <shape>
            <corners android:radius="24dp" />
            <solid android:color="@android:color/black" />
        </shape>
    </item>
    <item>
        <shape>
            <corners android:radius="24dp" />
            <solid android:color="@color/surface" />
            <stroke
                android:width="1dp"
                android:color="@color/outline" />
        </shape>
    </item>
</ripple>

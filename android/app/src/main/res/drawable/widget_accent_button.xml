<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/text_on_accent">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/accent" />
        </shape>
    </item>
</ripple>

<!-- The track player finds these by name. React Native's bundler generates the file keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_asleep,@drawable/ic_awake,@drawable/ic_heart" />

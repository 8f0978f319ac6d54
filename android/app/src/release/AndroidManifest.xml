<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Lullbeat sends nothing. This also removes the permission that libraries merge in. -->
    <uses-permission
        android:name="android.permission.INTERNET"
        tools:node="remove" />

    <application>
        <!-- The track player exports it, and a start by another app would remove the media card. -->
        <service
            android:name="com.doublesymmetry.trackplayer.service.MusicService"
            android:exported="false"
            tools:replace="android:exported" />

        <!-- Without a backend, the telemetry uploader of Play Billing discards its events. -->
        <service
            android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
            android:exported="false"
            tools:ignore="Instantiatable,MissingClass">
            <meta-data
                android:name="backend:com.google.android.datatransport.cct.CctBackendFactory"
                tools:node="remove" />
        </service>
    </application>
</manifest>

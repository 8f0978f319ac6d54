<resources>
    <string name="app_name">Lullbeat</string>
    <string name="open_app">Open Lullbeat to continue</string>

    <string name="live_display_channel_name">Timer and buttons</string>
    <string name="live_display_channel_description">Shows the timer, Pause, Next sound and Asleep while Lullbeat is on.</string>
    <!-- Replaces the track player's "temporary_channel", which the system settings would list. -->
    <string name="rntp_temporary_channel_name">Starting the sound</string>

    <string name="widget_small_name">Night light</string>
    <string name="widget_small_description">Turn the light and sound on or off.</string>
    <string name="widget_medium_name">Bedtime</string>
    <string name="widget_medium_description">Turn on, change the sound and log sleep.</string>
    <string name="widget_preview_sound_name">Deep Womb</string>
    <string name="light_on">Lullbeat light, on</string>
    <string name="light_off">Lullbeat light, off</string>
</resources>

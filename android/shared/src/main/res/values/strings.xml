<resources>
    <string name="turn_on">Turn on</string>
    <string name="turn_off">Turn off</string>
    <string name="resume_playback">Play</string>
    <string name="pause_playback">Pause</string>
    <string name="next_sound">Next sound</string>
    <string name="next_color">Color</string>
    <string name="asleep">Asleep</string>
    <string name="awake">Awake</string>

    <string name="status_off">Off</string>
    <string name="status_playing">Playing</string>
    <string name="status_paused">Paused</string>
    <string name="status_fading">Fading out</string>
    <string name="status_fades_out_at">Fades out at %1$s</string>
    <string name="status_asleep_since">Asleep since %1$s</string>
</resources>

<resources>
    <color name="screen_top">#0D1226</color>
    <color name="screen_middle">#0B2236</color>
    <color name="screen_bottom">#06343F</color>
    <color name="sheet">#1E2746</color>
    <color name="surface">#14FFFFFF</color>
    <color name="outline">#59FFFFFF</color>
    <color name="text">#E9E4DA</color>
    <color name="text_muted">#A9B4C4</color>
    <color name="accent">#FFB86B</color>
    <color name="text_on_accent">#1A1408</color>
</resources>

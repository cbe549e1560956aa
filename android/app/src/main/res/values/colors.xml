<resources>
    <color name="background">#F4F7F9</color>
    <color name="accent">#0369A1</color>
    <color name="ic_launcher_background">#101418</color>
    <bool name="is_light_theme">true</bool>
</resources>

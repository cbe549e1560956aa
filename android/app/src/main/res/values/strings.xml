<resources>
    <string name="app_name">Keyfold</string>
</resources>

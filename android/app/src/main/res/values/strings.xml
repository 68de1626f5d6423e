<resources>
    <string name="app_name">Unfurl</string>
</resources>

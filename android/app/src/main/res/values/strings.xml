<resources>
    <string name="app_name">Dotkeep</string>
</resources>

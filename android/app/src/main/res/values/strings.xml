<resources>
    <string name="app_name">Hereabouts</string>
</resources>

<resources>
    <string name="app_name">Kervan</string>
</resources>

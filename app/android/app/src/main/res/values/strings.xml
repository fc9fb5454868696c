<resources>
    <string name="app_name">Fusewell</string>
</resources>

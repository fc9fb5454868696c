<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#CC0000</color>
    <color name="ic_launcher_background">#CC0000</color>
</resources>

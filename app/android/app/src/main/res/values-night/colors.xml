<resources>
    <color name="page">#121214</color>
    <color name="accent">#FF7A72</color>
</resources>

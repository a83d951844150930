<resources>
    <color name="page_background">#F7F4EF</color>
    <color name="accent">#005A9C</color>
    <color name="ic_launcher_background">#000000</color>
</resources>

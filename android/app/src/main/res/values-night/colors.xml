<resources>
    <color name="page_background">#000000</color>
    <color name="accent">#62D0F5</color>
</resources>

<resources>
    <color name="brand">#FF7F50</color>
    <color name="surface">#FFFFFF</color>
</resources>

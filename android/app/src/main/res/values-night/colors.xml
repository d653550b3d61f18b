<resources>
    <color name="surface">#16181C</color>
</resources>

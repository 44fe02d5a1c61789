<resources>
    <color name="accent">#22C55E</color>
</resources>

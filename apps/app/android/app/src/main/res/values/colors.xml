<resources>
    <color name="ground">#FAFAFC</color>
</resources>

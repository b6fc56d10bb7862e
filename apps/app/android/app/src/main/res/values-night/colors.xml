<resources>
    <color name="ground">#121218</color>
</resources>

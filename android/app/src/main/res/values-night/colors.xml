<resources>
    <color name="background">#101923</color>
    <color name="primary">#AFF4C6</color>
</resources>

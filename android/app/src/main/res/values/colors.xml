<resources>
    <color name="background">#F3F6F8</color>
    <color name="icon_background">#101923</color>
    <color name="primary">#0A6B42</color>
</resources>

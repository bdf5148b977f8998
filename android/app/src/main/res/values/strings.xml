<resources>
    <string name="app_name">Leaklight</string>
    <string name="status_widget_label">Password status</string>
    <string name="status_widget_description">Your last check, how many passwords need changing, and a shortcut to Generate.</string>
</resources>

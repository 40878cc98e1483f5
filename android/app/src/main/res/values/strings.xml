<resources>
    <string name="app_name">Mistake Notebook</string>
</resources>

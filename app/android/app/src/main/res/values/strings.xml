<resources>
    <string name="app_name">ChildrenSavings</string>
</resources>

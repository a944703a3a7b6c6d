<resources>
    <string name="app_name">Children Savings</string>
</resources>

<resources>
  <string name="app_name">Gift Record Book</string>
</resources>

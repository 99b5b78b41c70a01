<resources>
  <string name="app_name">贈答記録帳</string>
</resources>

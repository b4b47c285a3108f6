<resources>
  <string name="app_name">갈피</string>
</resources>

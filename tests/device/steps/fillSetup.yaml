appId: app.pinwheel.tracker
---
# Ends on Setup's last question, with a weekly hormone routine ready to start.
- tapOn: I understand
- tapOn: Hormone.*
- tapOn: Continue
- tapOn: Testosterone cypionate.*
- tapOn: Continue
- assertVisible: Start my routine

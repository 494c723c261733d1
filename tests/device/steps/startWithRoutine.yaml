appId: app.pinwheel.tracker
---
- launchApp:
    clearState: true
    permissions:
      notifications: allow
- runFlow: fillSetup.yaml
- tapOn: Start my routine
- assertVisible: Log now.*

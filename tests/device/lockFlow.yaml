appId: app.pinwheel.tracker
name: The app locks in the background and opens with the passcode
tags:
  - passcode
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: Settings
- tapOn: App lock
- runFlow: steps/enterPasscode.yaml
- assertVisible: Anonymous analytics
- pressKey: Home
- launchApp:
    stopApp: false
- assertNotVisible: Anonymous analytics
- runFlow: steps/enterPasscode.yaml
- assertVisible: Anonymous analytics

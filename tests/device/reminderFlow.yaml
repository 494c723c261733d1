appId: app.pinwheel.tracker
name: A reminder is delivered in the background, and its tap opens the app
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: Settings
- tapOn: Notifications.*
- tapOn: Send a test reminder
- pressKey: Home
- extendedWaitUntil:
    visible: .*This is a test. Your reminders are working.*
    timeout: 15000
- tapOn: .*This is a test. Your reminders are working.*
- assertVisible: Send a test reminder

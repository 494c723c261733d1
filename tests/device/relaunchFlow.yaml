appId: app.pinwheel.tracker
name: An entry and the reminders survive a relaunch
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: Log now.*
- inputText: '100'
- tapOn: Save
- assertVisible: Injection logged
- stopApp
- launchApp
- assertVisible: .*Last logged.*
- tapOn: Settings
- tapOn: Notifications.*
- scrollUntilVisible:
    element: Reminders are set through.*

appId: app.pinwheel.tracker
name: The date, time and option pickers open and close
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: Log now.*
- inputText: '100'
- tapOn: Route.*
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: Done
- runFlow:
    when:
      platform: Android
    commands:
      - back
- scrollUntilVisible:
    element: When.*
- tapOn: When.*
- runFlow:
    when:
      platform: iOS
    commands:
      - assertVisible: Date
      - tapOn: Done
      - assertVisible: Time
      - tapOn: Done
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: OK # system label
      - tapOn: OK # system label
- assertVisible: When.*Today.*
- tapOn: Save
- assertVisible: Injection logged

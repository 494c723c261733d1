appId: app.pinwheel.tracker
name: The amount has the focus, and Save stays above the keyboard
---
- runFlow: steps/startWithRoutine.yaml
- tapOn: Log now.*
- inputText: '100'
- assertVisible: .*0[.,]50.* # computed value
- tapOn: Save
- assertVisible: Injection logged

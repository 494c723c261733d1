appId: app.pinwheel.tracker
---
# Answers the system's prompt on a phone with no enrolled biometrics.
- waitForAnimationToEnd
- inputText: ${PASSCODE}
- pressKey: Enter

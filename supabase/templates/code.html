<h2>Your Plinth code</h2>
<p>Enter this code in the app:</p>
<p style="font-size: 28px; font-weight: bold; letter-spacing: 4px">{{ .Token }}</p>
<p>It works for 10 minutes. If you didn't ask for it, ignore this message and share the code with no one.</p>

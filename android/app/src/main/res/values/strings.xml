<resources>
    <string name="app_name">Checkline</string>
    <string name="new_task">New task</string>
    <string name="widget_name">Tasks</string>
    <string name="widget_description">See, complete and move the tasks in your notes.</string>
    <string name="widget_loading">Loading tasks…</string>
</resources>

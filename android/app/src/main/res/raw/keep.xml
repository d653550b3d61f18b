<!-- JavaScript names this icon, so resource shrinking cannot see its use. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />

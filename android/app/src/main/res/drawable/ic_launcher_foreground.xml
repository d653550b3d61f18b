<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#1B1712" android:fillType="evenOdd" android:pathData="M54 18c-15.5 0-28 12.3-28 27.5C26 64 46 82 51.6 89a3 3 0 0 0 4.8 0C62 82 82 64 82 45.5 82 30.3 69.5 18 54 18zM54 31a15 15 0 1 0 0 30 15 15 0 0 0 0-30zM54 37.5a8.5 8.5 0 1 0 0 17 8.5 8.5 0 0 0 0-17z" />
    </group>
</vector>

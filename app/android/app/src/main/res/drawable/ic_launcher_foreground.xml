<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#EEF3E6" android:fillType="evenOdd" android:pathData="M53 50C52 41 46 35 36 36C36 45 43 51 53 50Z" />
    <path android:fillColor="#A5D68F" android:fillType="evenOdd" android:pathData="M52.5 56V46C52.5 35 60 27 73 28C73 39 67 47 55.5 47V56Z" />
    <path android:fillColor="#F0CB5E" android:fillType="evenOdd" android:pathData="M54 54A14 14 0 1 0 54 82A14 14 0 1 0 54 54ZM54 57.4A10.6 10.6 0 1 0 54 78.6A10.6 10.6 0 1 0 54 57.4ZM54 59A9 9 0 1 0 54 77A9 9 0 1 0 54 59Z" />
</vector>

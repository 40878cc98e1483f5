<!-- The status bar uses only the outline: a page with a margin, two lines and a mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
      android:pathData="M4,2h16v20h-16zM7,2h1v20h-1zM10,5h8v1.5h-8zM10,8.5h5v1.5h-5zM10,13h8v5h-8z"/>
</vector>
